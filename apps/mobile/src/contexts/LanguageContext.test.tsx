import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { createFakePlatformServices } from '../../test/fakePlatformServices';
import { LanguageProvider, useLanguage } from './LanguageContext';
import { PlatformServicesProvider } from './PlatformServicesContext';

const platformServices = createFakePlatformServices({
  locale: { getLanguageTags: () => ['ko-KR'] },
});

function Providers({ children }: PropsWithChildren) {
  return (
    <PlatformServicesProvider platformServices={platformServices}>
      <LanguageProvider>{children}</LanguageProvider>
    </PlatformServicesProvider>
  );
}

async function renderOnKoreanPhone() {
  const { result } = renderHook(
    () => ({ ...useLanguage(), appName: useTranslation().t('appName') }),
    { wrapper: Providers },
  );
  await waitFor(() => expect(result.current).toBeTruthy());
  return result;
}

describe('LanguageProvider', () => {
  it("follows the phone's language by default", async () => {
    const result = await renderOnKoreanPhone();

    await waitFor(() => expect(result.current.appName).toBe('맛짱'));
  });

  it("prefers an override to the phone's language", async () => {
    const result = await renderOnKoreanPhone();

    await act(async () => result.current.setLanguagePreference('en'));

    expect(result.current.appName).toBe('Matjjang');
  });
});
