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
  foreheadStripes:
    'M38 31.5Q40.5 28.8 42 31.5Q41.5 39 38.5 45.5Q37.3 47.3 36.7 45.3Q35.5 37.5 38 31.5Z' +
    'M46.8 30.5Q50 27.5 53.2 30.5Q53.2 38 51 43Q50 44.8 49 43Q46.8 38 46.8 30.5Z' +
    'M62 31.5Q59.5 28.8 58 31.5Q58.5 39 61.5 45.5Q62.7 47.3 63.3 45.3Q64.5 37.5 62 31.5Z',
  cheekStripes:
    'M5.4 56Q13 56 19 59.5Q20.2 60.7 18.6 61.1Q12 62.2 5 61.5Q5 58.7 5.4 56ZM5.7 66.5Q13 65.2 19.5 66.2Q21 66.9 19.7 67.8Q14 71 7.7 71.7Q6.4 69.2 5.7 66.5Z' +
    'M94.6 56Q87 56 81 59.5Q79.8 60.7 81.4 61.1Q88 62.2 95 61.5Q95 58.7 94.6 56ZM94.3 66.5Q87 65.2 80.5 66.2Q79 66.9 80.3 67.8Q86 71 92.3 71.7Q93.6 69.2 94.3 66.5Z',
  eyes: 'M26.5 58a5.5 6.5 0 1 0 11 0a5.5 6.5 0 1 0 -11 0ZM62.5 58a5.5 6.5 0 1 0 11 0a5.5 6.5 0 1 0 -11 0Z',
  nose: 'M46.5 63.5H53.5Q56.5 63.8 54.8 66.3L51.5 69.8Q50 71.2 48.5 69.8L45.2 66.3Q43.5 63.8 46.5 63.5Z',
};

/** Open paths, drawn with a round stroke. */
export const MOUTH_PATH = 'M50 69V71C50 77 42.5 78 40.5 73.5M50 71C50 77 57.5 78 59.5 73.5';
export const CLOSED_EYES_PATH = 'M25.5 59.5Q32 51.5 38.5 59.5M61.5 59.5Q68 51.5 74.5 59.5';

/** The one-colour mark: `silhouette` without the filled `cutouts` and the stroked `lines`. */
export const CAT_MARK = {
  silhouette: FACE_PATHS.head,
  cutouts: FACE_PATHS.innerEars + FACE_PATHS.foreheadStripes + FACE_PATHS.nose,
  lines: [
    { d: CLOSED_EYES_PATH, width: 5 },
    { d: MOUTH_PATH, width: 3.2 },
    { d: 'M4 62L18 64.5M6 73L19.5 71M96 62L82 64.5M94 73L80.5 71', width: 3 },
  ],
};
