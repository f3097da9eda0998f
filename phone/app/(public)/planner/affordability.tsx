export { AffordabilityScreen as default } from '../../../features/calculator/affordability-screen.tsx';
