export { ForeclosureScreen as default } from '../../../features/calculator/foreclosure-screen.tsx';
