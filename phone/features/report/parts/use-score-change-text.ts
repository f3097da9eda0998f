import { useTranslation } from 'react-i18next';

/** Returns a function that gives "up 12", "down 5" or "no change". */
export function useScoreChangeText(): (scoreChange: number) => string {
  const { t } = useTranslation('report');
  return (scoreChange) => {
    if (scoreChange === 0) return t('score.unchanged');
    return t(scoreChange > 0 ? 'score.up' : 'score.down', { points: Math.abs(scoreChange) });
  };
}
