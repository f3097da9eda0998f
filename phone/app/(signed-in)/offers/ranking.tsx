export { RankingScreen as default } from '../../../features/offers/ranking-screen.tsx';
