/** What people call each situation. Commas part the phrases. */
import type { Situation } from '../routines/situations';

export const SITUATION_WORDS: Record<Situation, string> = {
  stiffness: 'stiff, stiffness, ease stiffness, tight, sore, ache, pain, knots, loosen',
  slouching:
    'posture, improve posture, slouching, slumping, hunched, hunchback, stoop, rounded shoulders, kyphosis, alignment, stand straight, sit straight, upright',
  flexibility:
    'flexibility, flexible, mobility, move more freely, range of motion, supple, limber, bendy, joints, arthritis, touch my toes, splits',
  stress:
    'stress, stressed, destress, unwind, relax, relaxation, calm, calm down, anxiety, anxious, worry, overwhelmed, panic, chill, wind down, meditation, mindful, self care, restorative, yin',
  strength:
    'strength, strengthen, strong, stronger, weak, tone, toning, pilates, bodyweight',

  desk: 'desk, office, work, computer, laptop, screen, working from home, wfh, lunch, lunch break, meeting, studying, gaming',
  phone:
    'phone, texting, text neck, tech neck, scrolling, forward head, neck hump, dowager’s hump, looking down, reading',
  hands:
    'typing, keyboard, mouse, rsi, carpal tunnel, knitting, crochet, sewing, writing, thumbs, tennis elbow',
  long_sit:
    'sitting all day, sat all day, sitting too long, long sit, after sitting, sedentary, sofa, couch',

  morning:
    'morning, wake up, waking, out of bed, start the day, first thing, before work, breakfast, sun salutation, energy, energise, energize',
  cricked_neck:
    'stiff neck, crick, cricked neck, wry neck, torticollis, slept wrong, slept funny, slept badly, neck from sleeping, can’t turn my head',
  sleep:
    'sleep, can’t sleep, asleep, fall asleep, sleepless, insomnia, bedtime, before bed, night, night-time, tonight, evening, nap, restless',

  on_feet:
    'on my feet, standing all day, stood all day, shift, night shift, after work, nurse, waitress, retail, tired legs, heavy legs, restless legs, swollen, puffy, circulation',
  high_heels: 'high heels, stilettos, shoes, night out',
  carrying:
    'carrying, lifting, toddler, kids, shopping, bag, handbag, backpack, rucksack',
  chores:
    'gardening, garden, weeding, digging, yard work, housework, cleaning, chores, hoovering, vacuuming, diy',
  travel:
    'travel, travelling, plane, aeroplane, airplane, airport, flight, long flight, flying, long haul, jet lag, train, bus, journey, commute, hotel, holiday, vacation',
  driving: 'driving, drive, long drive, driver, car, car ride, road trip',
  tired:
    'tired, exhausted, fatigue, low energy, no energy, knackered, worn out, lazy, hangover, rest day, long day',

  period:
    'period, cramps, period cramps, menstrual, menstruation, pms, pmt, time of the month, monthly cycle, bloated, bloating',
  pregnancy:
    'pregnancy, pregnant, prenatal, antenatal, maternity, expecting, bump, baby bump, trimester, first trimester, second trimester, third trimester, pelvic girdle, pgp, spd',
  after_birth:
    'after birth, birth, postnatal, postpartum, after pregnancy, post pregnancy, new mum, new mom, mum, mom, mother, baby, newborn, c-section, caesarean, cesarean, diastasis recti',
  feeding: 'breastfeeding, feeding, nursing, bottle feeding',
  pelvic_floor: 'pelvic floor, kegels, bladder, weak bladder, leaking, incontinence',
  menopause:
    'menopause, menopausal, perimenopause, postmenopausal, midlife, hot flushes, hot flashes, over 40, over 50',

  bones: 'bones, bone density, osteoporosis, osteopenia, weight bearing',
  balance:
    'balance, balancing, steady, unsteady, wobbly, stability, falls, dizzy, dizziness, vertigo',
  knees:
    'knees, knee replacement, replaced knee, new knee, no kneeling, can’t kneel, stairs',
  hip_replacement: 'hip replacement, replaced hip, new hip, hip surgery, hip operation',

  warm_up:
    'warm up, before exercise, before a workout, pre workout, before the gym, dynamic, sport, football, soccer, hockey, rugby, skiing, climbing, rowing, horse riding',
  cool_down:
    'cool down, warm down, after exercise, after a workout, post workout, recovery, doms, sport, football, soccer, hockey, rugby, skiing, climbing, rowing, horse riding',
  walking: 'walking, walker, hike, hiking, rambling',
  running: 'running, runner, jogging, marathon, parkrun, 5k, 10k, treadmill',
  cycling: 'cycling, cycle, cyclist, bike, biking, bicycle, spin, spin class',
  swimming: 'swimming, swimmer, pool',
  dancing: 'dancing, dance, dancer, ballet, barre, zumba',
  racket: 'tennis, golf, padel, pickleball, badminton, squash, netball, racket, racquet',
  gym: 'gym, weights, weight training, crossfit, hiit, weightlifting, lifting weights, leg day',

  beginner:
    'beginner, new to stretching, newbie, first time, basic, simple, easy, gentle, not flexible, inflexible, unfit',
  later_life:
    'seniors, older, old, elderly, ageing, aging, over 60, over 70, over 80, limited mobility, pensioner, retired, low impact',
  headache: 'headache, tension headache, head, jaw, tmj, migraine, clenching, eye strain',
  sore_shoulder:
    'frozen shoulder, shoulder impingement, shoulder pain, bad shoulder, can’t lift my arm',
};
