export { PanCheckScreen as default } from '../features/sign-in/pan-check-screen.tsx';
