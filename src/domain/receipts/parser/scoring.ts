/** Evidence for a candidate, or against it when `weight` is negative. */
interface ScoringRule<Candidate> {
  weight: number;
  appliesTo(candidate: Candidate): boolean;
}

export type ScoringRules<Candidate> = Record<string, ScoringRule<Candidate>>;

export interface ParsedField<Value> {
  value: Value | null;
  confidence: number;
}

export const MISSING_FIELD = {value: null, confidence: 0};

/** Caps a field that is well supported, but has a second reading which only the user can rule out. */
export const AMBIGUOUS_CONFIDENCE = 0.45;

const MIN_CONFIDENCE = 0.05;
const MAX_CONFIDENCE = 0.99;

/** Sorts by the summed weight of the rules that apply, highest first. Ties keep their order. */
export function rankCandidates<Candidate>(
  candidates: Candidate[],
  rules: ScoringRules<Candidate>,
): (Candidate & {score: number})[] {
  const calculateScore = (candidate: Candidate) =>
    Object.values(rules)
      .filter(rule => rule.appliesTo(candidate))
      .reduce((score, rule) => score + rule.weight, 0);
  return candidates
    .map(candidate => ({...candidate, score: calculateScore(candidate)}))
    .sort((first, second) => second.score - first.score);
}

/** Scales `score` so that `sufficientScore` gives 0.5, the lowest confidence that is not flagged. */
export function convertToConfidence(score: number, sufficientScore: number): number {
  const confidence = Math.round((50 * score) / sufficientScore) / 100;
  return Math.min(Math.max(confidence, MIN_CONFIDENCE), MAX_CONFIDENCE);
}
