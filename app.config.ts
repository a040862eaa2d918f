import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Hourly Diary',
  slug: 'hourly-diary',
  scheme: 'app.hourlydiary',
  orientation: 'portrait',
  web: { output: 'single' },
};

export default config;
