import { createRoot } from 'react-dom/client';
import './controls.css';
import Preview from './Preview';

const rootElement = document.getElementById('root');
if (rootElement) {
  createRoot(rootElement).render(<Preview />);
}
