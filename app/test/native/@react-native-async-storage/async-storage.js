import { phoneStorage } from '../../../src/store/testing/phoneStorage.js';

export default phoneStorage();
