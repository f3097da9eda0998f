export { QuoteCheckScreen as default } from '../../../features/calculator/quote-check-screen.tsx';
