export { DeletionPendingScreen as default } from '../features/privacy/deletion-pending-screen.tsx';
