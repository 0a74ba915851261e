import withMediaAudioStream from '../withMediaAudioStream';

const MAIN_APPLICATION = `override fun onCreate() {
    super.onCreate()
    loadReactNative(this)
  }`;

async function applyPlugin(contents) {
  const { mods } = withMediaAudioStream({ name: 'Dayroll', slug: 'dayroll' });
  const modResults = { contents, path: 'MainApplication.kt' };
  return (await mods.android.mainApplication({ modRequest: {}, modResults })).modResults.contents;
}

test('selects the media stream before React Native loads', async () => {
  expect(await applyPlugin(MAIN_APPLICATION)).toMatch(/super\.onCreate\(\).*USAGE_MEDIA.*loadReactNative/s);
});

test('a second prebuild changes nothing', async () => {
  const contents = await applyPlugin(MAIN_APPLICATION);

  expect(await applyPlugin(contents)).toBe(contents);
});

test('fails if the application has no onCreate', async () => {
  await expect(applyPlugin('class MainApplication')).rejects.toThrow('MainApplication.kt does not contain');
});
