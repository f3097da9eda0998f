export { ExampleScreen as default } from '../../../features/calculator/example-screen.tsx';
