import { Circle, G, Path, Rect } from 'react-native-svg';

import { CatHead } from './CatHead';
import { COATS, FACE_COLORS, OBJECT_COLORS } from './illustrationColors';
import { GROUND_Y, Heart, Paw, Sheet, Sparkle, TrendChart } from './sceneParts';
import { SittingCat } from './SittingCat';
import { Stroke } from './Stroke';

const { green, deepGreen, mint, paper, paperShade, gold, kibble } = OBJECT_COLORS;

export function WelcomeScene() {
  return (
    <>
      <Rect x={80} y={170} width={14} height={6} rx={2} fill={deepGreen} />
      <Rect x={146} y={170} width={14} height={6} rx={2} fill={deepGreen} />
      <Path
        d="M80 146H160Q166 146 167.5 152L170.5 165Q172 173 164 173H76Q68 173 69.5 165L72.5 152Q74 146 80 146Z"
        fill={green}
      />
      <Path d="M104 168a16 15 0 0 1 32 0Z" fill={paper} />
      <Stroke d="M109 163l2 1M113.5 157.5l1.2 1.8M120 155.5v2M131 163l-2 1" color={green} width={1.3} />
      <Stroke d="M120 166.5l6 -8" color={COATS.ginger.stripe} width={2.2} />
      <Circle cx={87} cy={161} r={3.2} fill={mint} />
      <Circle cx={153} cy={161} r={3.2} fill={mint} />
      <SittingCat x={120} y={139} scale={0.98} expression="content" headTiltDegrees={-6} />
      <Path
        d="M54 131Q58 139 72 139H168Q182 139 186 131Q188 128 191 130Q192 132 191 135Q186 149 168 149H72Q54 149 49 135Q48 132 49 130Q52 128 54 131Z"
        fill={deepGreen}
      />
      <Heart x={172} y={50} color={FACE_COLORS.nose} />
      <Sparkle x={56} y={78} />
      <Sparkle x={68} y={60} scale={0.55} />
    </>
  );
}

export function WeightScene() {
  return (
    <>
      <Stroke d="M152 116L142 175M184 116L194 175M147 152H189" color={green} width={4} />
      <Sheet x={122} y={54} width={92} height={68} />
      <TrendChart x={132} y={70} />
      <SittingCat x={78} y={GROUND_Y} tailSide="left" headTiltDegrees={8} />
      <Sparkle x={112} y={34} scale={0.8} />
    </>
  );
}

const KIBBLE_CENTERS = [
  [141, 143],
  [151, 141],
  [161, 142],
  [171, 141],
  [181, 143],
  [146, 135],
  [156, 133],
  [166, 133],
  [176, 135],
  [161, 126],
];

export function MealsScene() {
  return (
    <>
      <SittingCat x={92} y={GROUND_Y} tailSide="left" headTiltDegrees={9} />
      {KIBBLE_CENTERS.map(([cx, cy], index) => (
        <Circle key={index} cx={cx} cy={cy} r={5.4} fill={index % 3 === 0 ? COATS.ginger.stripe : kibble} />
      ))}
      <Path d="M132 148H190L198 170Q200 176 193 176H129Q122 176 124 170Z" fill={green} />
      <Rect x={128} y={143} width={66} height={8} rx={4} fill={deepGreen} />
      <Path d="M148 163Q158 153 168 161L174 157V169L168 165Q158 173 148 163Z" fill={paper} />
      <Circle cx={154} cy={162} r={1.2} fill={deepGreen} />
      <Heart x={160} y={92} color={FACE_COLORS.nose} />
      <Sparkle x={180} y={70} scale={0.7} />
    </>
  );
}

const SCORE_MARKER_XS = [-32, -16, 0, 16, 32];

export function BcsScene() {
  return (
    <>
      <SittingCat x={116} y={GROUND_Y} expression="content" headTiltDegrees={5} />
      <Path d="M76.5 141C58 141 64 166 50 166H34V176H52C72 176 66 152 76 152Z" fill={deepGreen} />
      <Path d="M77 140Q116 154 155 140L157.5 152Q116 167 74.5 152Z" fill={green} />
      <Rect x={31} y={165} width={4} height={11} rx={1} fill={gold} />
      <Stroke
        d="M86 144v5M96 146v3M106 147.5v5M116 148v3M126 147.5v5M136 146v3M146 144v5M41 167v4M48 167v2.5"
        color={paper}
        width={1.5}
      />
      <G transform="translate(120 37) scale(0.9)">
        <Sheet x={-46} y={-12} width={92} height={24} />
        {SCORE_MARKER_XS.map((cx) => (
          <Circle key={cx} cx={cx} r={cx === 0 ? 8 : 4} fill={cx === 0 ? green : mint} />
        ))}
        <Stroke d="M-3.5 0L-1 2.7L3.5 -2.5" color={paper} width={2} />
      </G>
      <Sparkle x={54} y={96} scale={0.8} />
    </>
  );
}

export function ReportScene() {
  return (
    <>
      <Path d="M95 60H145V78H95Z" fill={COATS.ginger.fur} />
      <CatHead x={120} y={50} tiltDegrees={-5} />
      <Sheet x={70} y={76} width={100} height={99} />
      <Stroke d="M84 96H124" color={deepGreen} width={4.5} />
      <TrendChart x={84} y={108} />
      <Stroke d="M84 155H140M84 164H122" color={paperShade} width={4} />
      <Paw x={87} y={77} />
      <Paw x={153} y={77} />
      <Circle cx={170} cy={152} r={16} fill={green} />
      <Heart x={170} y={152} color={paper} scale={1.2} />
      <Sparkle x={50} y={98} scale={0.8} />
      <Sparkle x={186} y={70} scale={0.6} />
    </>
  );
}
