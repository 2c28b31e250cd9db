import { COATS, FACE_COLORS, OBJECT_COLORS } from '../../components/artwork/illustrationColors';

/** The ginger tabby of the other illustrations. The outline defines it on light pages, the coat on dark. */
export const PAINTS = {
  coat: COATS.ginger.fur,
  stripe: COATS.ginger.stripe,
  shade: COATS.ginger.stripe,
  cream: COATS.ginger.bib,
  outline: '#8A4410',
  nose: FACE_COLORS.nose,
  innerEar: FACE_COLORS.innerEar,
  iris: OBJECT_COLORS.mint,
  pupil: FACE_COLORS.ink,
};
