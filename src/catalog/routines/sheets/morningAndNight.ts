/** Routines for waking up and for going to sleep. */
import type { RoutineSheet } from '../sheet';

export const morningAndNight: RoutineSheet[] = [
  {
    id: 'f74ce04e-fe7c-4f98-853d-5c4862bf8a00',
    name: 'morning',
    focus: 'move_freely',
    minutes: 5,
    situations: ['morning'],
    place: 'standing',
    cover: 'sweeping-breath',
    sequence: `shoulder-rolls standing-twist hip-circles heel-toe-rock side-reach
      sweeping-breath:40`,
  },
  {
    id: '3915330d-74b1-467b-a910-0b3724553200',
    name: 'wokeUpStiff',
    focus: 'ease_stiffness',
    minutes: 5,
    situations: ['cricked_neck', 'morning'],
    place: 'seated',
    gentler: true,
    cover: 'ear-to-shoulder',
    sequence: `belly-breathing:30 shoulder-rolls neck-turn:3 chin-tuck:5
      ear-to-shoulder:15 rib-breathing:40`,
  },
  {
    id: '5ec66337-017f-4202-94cf-243edd29d400',
    name: 'beforeYouGetUp',
    focus: 'move_freely',
    minutes: 5,
    situations: ['morning'],
    place: 'bed',
    premium: true,
    cover: 'both-knees-hug',
    sequence: `ankle-circles heel-slide:3 pelvic-tilt:6 lying-head-roll both-knees-hug
      full-body-reach`,
  },
  {
    id: '57e03563-ba19-47bf-b545-72d155ac4700',
    name: 'asleepSooner',
    focus: 'unwind',
    minutes: 10,
    situations: ['sleep'],
    place: 'bed',
    cover: 'side-lying-rest',
    sequence: `ankle-circles pelvic-tilt:8 full-body-reach knee-to-chest lying-twist
      lying-head-roll resting-breath:90 side-lying-rest:90`,
  },
  {
    id: '89fcf7bf-5f8d-49c4-a80a-c0ed9eef7900',
    name: 'putTheDayDown',
    focus: 'unwind',
    minutes: 15,
    situations: ['sleep', 'stress'],
    cover: 'seated-figure-four',
    sequence: `standing-twist hip-circles shoulder-rolls wall-calf-stretch
      long-back-stretch seated-cat-cow ankle-circles seated-hamstring seated-figure-four
      seated-sole-stretch ear-to-shoulder:30 seated-fold belly-breathing:80`,
  },
  {
    id: '2319df08-7abb-4e05-aa10-bcbe5e4b4300',
    name: 'bedtime',
    focus: 'unwind',
    minutes: 10,
    situations: ['sleep'],
    cover: 'childs-pose',
    sequence: `cat-cow childs-pose butterfly knee-to-chest lying-twist both-knees-hug
      lying-head-roll resting-breath:100`,
  },
  {
    id: '99bea005-4c7a-4457-84fd-dfcd6982ba00',
    name: 'smallHours',
    focus: 'unwind',
    minutes: 10,
    situations: ['sleep'],
    place: 'bed',
    premium: true,
    cover: 'full-body-reach',
    sequence: `open-book pelvic-tilt heel-slide:3 knee-to-chest lying-figure-four
      full-body-reach lying-head-roll resting-breath:90`,
  },
];
