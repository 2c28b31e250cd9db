import { Circle, G, Path, Rect } from 'react-native-svg';

import { CatHead } from './CatHead';
import { COATS, OBJECT_COLORS } from './illustrationColors';
import { GROUND_Y, Heart, Paw, Sheet, Sparkle } from './sceneParts';
import { SittingCat } from './SittingCat';
import { Stroke } from './Stroke';

const { green, deepGreen, mint, paper, gold } = OBJECT_COLORS;

export function SearchScene() {
  return (
    <>
      <SittingCat x={88} y={GROUND_Y} tailSide="left" headTiltDegrees={11} />
      <Stroke d="M180 138L190 154" color={green} width={6} />
      <Stroke d="M188 151L199 169" color={deepGreen} width={11} />
      <Circle cx={165} cy={114} r={27} fill={paper} stroke={green} strokeWidth={7} />
      <Stroke
        d="M157.5 107C158 97 173 97 173 107C173 113 165 112 165 119"
        color={COATS.ginger.stripe}
        width={4.5}
      />
      <Circle cx={165} cy={127.5} r={2.8} fill={COATS.ginger.stripe} />
      <Sparkle x={160} y={56} scale={0.8} />
    </>
  );
}

export function PremiumScene() {
  return (
    <>
      <SittingCat x={60} y={GROUND_Y} scale={0.74} coat={COATS.silver} tailSide="left" headTiltDegrees={-9} />
      <SittingCat x={120} y={GROUND_Y} scale={1.04} expression="content" tailSide="hidden" />
      <SittingCat x={179} y={GROUND_Y} scale={0.64} coat={COATS.brown} headTiltDegrees={9} />
      <Path
        d="M110 65L107 48L115 54L120 43L125 54L133 48L130 65Z"
        fill={gold}
        stroke={gold}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Sparkle x={64} y={56} scale={0.8} />
      <Sparkle x={180} y={66} />
      <Sparkle x={166} y={44} scale={0.5} />
    </>
  );
}

export function CameraScene() {
  return (
    <>
      <Path d="M92 84H148L152 104H88Z" fill={COATS.ginger.fur} />
      <CatHead x={120} y={72} scale={1.1} tiltDegrees={5} />
      <Rect x={62} y={102} width={116} height={74} rx={14} fill={green} />
      <Rect x={62} y={124} width={116} height={34} fill={deepGreen} />
      <Circle cx={120} cy={141} r={27} fill={paper} />
      <Circle cx={120} cy={141} r={21} fill={deepGreen} />
      <Circle cx={120} cy={141} r={12} fill={green} />
      <Circle cx={126} cy={134} r={4} fill={paper} />
      <Rect x={156} y={113} width={13} height={7} rx={2.5} fill={gold} />
      <Paw x={86} y={103} />
      <Paw x={152} y={102} />
      <Sparkle x={190} y={88} scale={1.2} />
      <Sparkle x={56} y={72} scale={0.6} />
    </>
  );
}

export function BackupScene() {
  return (
    <>
      <G transform="rotate(14 166 100)">
        <Sheet x={149} y={80} width={30} height={42} />
        <Stroke d="M157 92h14M157 100h9" color={mint} width={3.5} />
      </G>
      <Path d="M82 90H134L140 116H76Z" fill={COATS.ginger.fur} />
      <CatHead x={108} y={75} scale={1.05} tiltDegrees={-6} expression="content" />
      <Rect x={64} y={116} width={112} height={60} rx={7} fill={green} />
      <Rect x={58} y={110} width={124} height={16} rx={5} fill={deepGreen} />
      <Rect x={100} y={137} width={40} height={27} rx={6} fill={paper} />
      <Heart x={120} y={150} color={COATS.ginger.stripe} />
      <Paw x={84} y={112} />
      <Paw x={132} y={112} />
      <Sparkle x={50} y={72} scale={0.8} />
      <Sparkle x={168} y={50} scale={0.6} />
    </>
  );
}

export function ErrorScene() {
  return (
    <>
      <SittingCat x={100} y={GROUND_Y} tailSide="left" expression="surprised" headTiltDegrees={-9} />
      <Stroke
        d="M68 127C82 142 122 144 136 132M60 148C82 156 122 138 130 121M62 140C76 164 122 166 141 152C156 142 142 132 140 148C139 166 150 178 172 171"
        color={green}
        width={2.6}
      />
      <Stroke
        d="M105 68C112 77 124 77 131 71C146 58 158 76 148 82C138 86 138 68 154 66"
        color={green}
        width={2.6}
      />
      <Circle cx={182} cy={155} r={21} fill={green} />
      <Stroke
        d="M168 143Q186 146 198 165M164 151Q180 154 191 172M164 160Q174 163 181 174M181 146Q184 140 189 138M188 151Q191 145 196 143M194 157Q197 152 200 151"
        color={mint}
        width={1.8}
      />
    </>
  );
}
