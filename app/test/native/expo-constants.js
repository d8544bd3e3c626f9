import { version } from '../../package.json';

export const ExecutionEnvironment = { Bare: 'bare', StoreClient: 'storeClient' };

export default {
  executionEnvironment: ExecutionEnvironment.Bare,
  expoConfig: {
    version,
    scheme: 'goalrooms',
    extra: { apiUrl: process.env.TEST_API_URL, crashReports: false },
  },
};
