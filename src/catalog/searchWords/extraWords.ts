/** Words that people add to a search, and that never hide a result. */

/** These are left out of every phrase and every search. */
export const STOP_WORDS = `a an the and or of for to in on at from with by as my me i im ive your you
  is am are be was have has had got do does that this some something any how what when while so
  very really too just please want need needed can should show give find feel feels feeling get gets
  getting doing been being like about but if into only much bit lot up`;

/** These only help to rank what the other words find. */
export const OPTIONAL_WORDS = `routine stretch exercise workout movement move session sequence
  programme program practice drill class pose yoga physio muscle area min day daily all after before pre
  post down out left right sore soreness tight tightness stiff stiffness tense tension knot pain
  painful ache aching achy hurt bad killing problem relief relieve release ease easy gentle light
  loosen open opener help fix improve better good best nice women woman ladies home week
  month hour year today strain pulled injury rehab spasm`;
