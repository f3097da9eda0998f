export { NotFoundScreen as default } from '../features/device/not-found-screen.tsx';
