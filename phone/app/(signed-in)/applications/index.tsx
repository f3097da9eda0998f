export { ApplicationListScreen as default } from '../../../features/applications/application-list-screen.tsx';
