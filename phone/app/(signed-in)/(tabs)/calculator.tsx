export { CalculatorTabScreen as default } from '../../../features/calculator/calculator-screen.tsx';
