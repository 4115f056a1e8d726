/** What people call each body area and muscle. Commas part the phrases. */
import type { Area } from '../../types/movement';

export const AREA_WORDS: Record<Area, string> = {
  neck: 'neck, cervical, nape',
  shoulders: 'shoulders',
  upper_back:
    'upper back, back, mid back, middle back, thoracic, thoracic spine, t-spine, spine, spinal',
  lower_back:
    'lower back, low back, back, back pain, bad back, backache, lumbar, lumbago, spine, spinal, sciatica, sciatic, sacrum, si joint, sacroiliac, tailbone',
  hips: 'hips, pelvis',
  legs: 'legs',
  feet: 'feet',
};

export const MUSCLE_WORDS = {
  upper_traps: 'traps, upper traps, trapezius, upper trapezius',
  levator: 'levator, levator scapulae',
  side_neck: 'scalenes, sternocleidomastoid, scm, side of neck',
  front_neck: 'neck flexors, front of neck, throat',
  back_neck: 'neck extensors, suboccipitals, back of neck, base of skull',
  deltoids: 'deltoids, delts, arms',
  rotator_cuff: 'rotator cuff, infraspinatus',
  chest: 'chest, pecs, pectorals, pectoralis',
  biceps: 'biceps, arms, upper arms',
  triceps: 'triceps, arms, upper arms, back of arms',
  forearms:
    'forearms, wrists, wrist flexors, wrist extensors, hands, fingers, elbows, arms',
  rhomboids: 'rhomboids, shoulder blades, scapula, scapular, middle traps, lower traps',
  lats: 'lats, latissimus dorsi',
  ribs: 'ribs, rib cage, intercostals',
  diaphragm: 'diaphragm',
  back_extensors: 'erector spinae, erectors, back extensors, paraspinals, multifidus',
  waist: 'obliques, waist, side body, quadratus lumborum, ql, torso, trunk',
  abdominals: 'core, abs, abdominals, tummy, stomach, belly, transversus, plank',
  pelvic_floor: 'pelvic floor',
  glutes: 'glutes, gluteals, gluteus maximus, buttocks, bum, butt, bottom, booty',
  outer_hip:
    'abductors, hip abductors, outer hips, gluteus medius, glute med, side of hip',
  it_band: 'it band, itb, iliotibial band, tfl, tensor fasciae latae, outer thighs',
  piriformis: 'piriformis, hip rotators, sciatica, sciatic',
  hip_flexors: 'hip flexors, psoas, iliopsoas, front of hip',
  adductors: 'adductors, hip adductors, inner thighs, groin',
  quads: 'quads, quadriceps, thighs, front of thigh, knees',
  hamstrings:
    'hamstrings, hammies, hams, thighs, back of thigh, back of legs, behind the knee',
  calves: 'calves, gastrocnemius, gastroc, lower legs, leg cramps, calf cramps',
  soleus: 'soleus, achilles, achilles tendon, heels',
  shins: 'shins, shin splints, tibialis anterior, lower legs',
  ankles: 'ankles, peroneals',
  soles:
    'soles, plantar fascia, plantar fasciitis, arches, foot arch, flat feet, bunions, toes, heels, bottom of foot',
} satisfies Record<string, string>;

export type Muscle = keyof typeof MUSCLE_WORDS;
