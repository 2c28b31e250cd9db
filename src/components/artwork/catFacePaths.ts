/** The side of the square view box that the face paths are drawn in. */
export const FACE_SIZE = 100;

/** Closed paths of the cat face, shared by the avatar, the illustrations and the app icons. */
export const FACE_PATHS = {
  head:
    'M50 24C44 24 39 24.8 35 26C30 19 23 13.5 16 11.2C12.8 10.2 10.5 11.6 10 15C8.7 24 9.2 34 11.5 42' +
    'C7.5 48 5 54 5 61C5 79 25 90 50 90C75 90 95 79 95 61C95 54 92.5 48 88.5 42C90.8 34 91.3 24 90 15' +
    'C89.5 11.6 87.2 10.2 84 11.2C77 13.5 70 19 65 26C61 24.8 56 24 50 24Z',
  innerEars:
    'M18.5 20.5Q24 23.5 27.5 28.5Q28.3 29.8 27 30.5Q22.5 32.5 19.2 35.5Q17.6 36.7 17.2 34.7Q16.2 28 16.7 21.7Q16.9 19.8 18.5 20.5Z' +
    'M81.5 20.5Q76 23.5 72.5 28.5Q71.7 29.8 73 30.5Q77.5 32.5 80.8 35.5Q82.4 36.7 82.8 34.7Q83.8 28 83.3 21.7Q83.1 19.8 81.5 20.5Z',
  foreheadMark:
    'M35.5 46Q36 37 39.5 31Q41.3 28.2 43.5 30.7L50 38L56.5 30.7Q58.7 28.2 60.5 31Q64 37 64.5 46Q64 48.5 62.3 46.4Q59.5 42.5 57.7 38L51.5 45.5Q50 47.2 48.5 45.5L42.3 38Q40.5 42.5 37.7 46.4Q36 48.5 35.5 46Z',
  cheekStripes:
    'M5.4 56Q13 56 19 59.5Q20.2 60.7 18.6 61.1Q12 62.2 5 61.5Q5 58.7 5.4 56ZM5.7 66.5Q13 65.2 19.5 66.2Q21 66.9 19.7 67.8Q14 71 7.7 71.7Q6.4 69.2 5.7 66.5Z' +
    'M94.6 56Q87 56 81 59.5Q79.8 60.7 81.4 61.1Q88 62.2 95 61.5Q95 58.7 94.6 56ZM94.3 66.5Q87 65.2 80.5 66.2Q79 66.9 80.3 67.8Q86 71 92.3 71.7Q93.6 69.2 94.3 66.5Z',
  eyes: 'M26.5 58a5.5 6.5 0 1 0 11 0a5.5 6.5 0 1 0 -11 0ZM62.5 58a5.5 6.5 0 1 0 11 0a5.5 6.5 0 1 0 -11 0Z',
  nose: 'M46.5 63.5H53.5Q56.5 63.8 54.8 66.3L51.5 69.8Q50 71.2 48.5 69.8L45.2 66.3Q43.5 63.8 46.5 63.5Z',
};

/** The mouth is an open path, drawn with a round stroke. */
export const MOUTH_PATH = 'M50 69V71C50 77 42.5 78 40.5 73.5M50 71C50 77 57.5 78 59.5 73.5';

/** The shapes that the one-colour mark removes from the head. */
export const MARK_CUTOUT_PATH =
  FACE_PATHS.innerEars + FACE_PATHS.foreheadMark + FACE_PATHS.eyes + FACE_PATHS.nose;
export const MARK_MOUTH_WIDTH = 3;
