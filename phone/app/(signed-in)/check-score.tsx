export { CheckScoreScreen as default } from '../../features/report/check-score-screen.tsx';
