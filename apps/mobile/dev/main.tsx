import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';
import { App } from '../src/App';
import { previewPlatformServices } from './previewPlatformServices';

// The bottom sheet calls currentlyFocusedInput, which react-native-web has under its former name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

const rootElement = document.getElementById('root');
if (rootElement === null) {
  throw new Error('index.html has no element with id "root"');
}
const root = createRoot(rootElement);

function renderApp(): void {
  const languageTags = [...navigator.languages];
  const locale = { getLanguageTags: () => languageTags };
  root.render(<App platformServices={{ ...previewPlatformServices, locale }} />);
}

renderApp();
window.addEventListener('languagechange', renderApp);
