import {createRoot} from 'react-dom/client';
import {launchApp} from './preview/launchApp';
import {Shell} from './preview/Shell';

/** Matches the media query in preview.css. */
const MIN_SHELL_WIDTH = 800;

const container = document.getElementById('root');
if (!container) {
  throw new Error('index.html has no element with id "root"');
}
const root = createRoot(container);

// The shell loads this page again in a phone-sized iframe.
if (window.innerWidth >= MIN_SHELL_WIDTH && !window.frameElement) {
  root.render(<Shell />);
} else {
  launchApp(root).catch(reportError);
}
