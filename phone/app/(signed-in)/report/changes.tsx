export { ChangesScreen as default } from '../../../features/report/changes-screen.tsx';
