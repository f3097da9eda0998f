export { SimulatorScreen as default } from '../../features/plan/simulator-screen.tsx';
