import { Notice } from '../components/Notice';
import { IDEAL_SCORE, needsVetAdvice } from './score';

type Props = { catName: string; score: number; isInset?: boolean };

export function VetAdvice({ catName, score, isInset }: Props) {
  if (!needsVetAdvice(score)) return null;
  return (
    <Notice tone="warning" title="Speak to your vet" isInset={isInset}>
      {score < IDEAL_SCORE
        ? `A score of ${score} can have many causes. Your vet can check why ${catName} is under the ideal.`
        : `Cats need to lose weight slowly. Your vet can plan a safe pace for ${catName}.`}
    </Notice>
  );
}
