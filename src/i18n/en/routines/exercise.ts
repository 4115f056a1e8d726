/** Titles and blurbs. Routines for before and after exercise. */
export const exercise = {
  beforeAWalk: {
    title: 'Before a walk',
    blurb: 'Warm your hips and ankles before you head out.',
  },
  afterExercise: {
    title: 'After a walk or a workout',
    blurb: 'Slow your steps, then stretch your thighs and calves.',
  },
  beforeARun: {
    title: 'Before a run',
    blurb: 'March, swing and rise on to your toes until your legs feel warm.',
  },
  afterARun: {
    title: 'After a run',
    blurb: 'Calves, thighs and hips, while they are still warm.',
  },
  afterARide: {
    title: 'After a bike ride',
    blurb: 'Unbend from the handlebars: hips, thighs and chest.',
  },
  beforeASwim: {
    title: 'Before a swim',
    blurb: 'Get your shoulders circling and your neck ready to turn.',
  },
  beforeYouDance: {
    title: 'Before you dance',
    blurb: 'Warm ankles, knees and hips, for a class or the kitchen.',
  },
  beforeYouPlay: {
    title: 'Before tennis or golf',
    blurb: 'Turns and side steps, for a racket, a club or a bat.',
  },
  afterTheGym: {
    title: 'After the gym',
    blurb: 'One unhurried stretch for each of the big muscles that you worked.',
  },
};
