// The real axios, on Node's sockets where a phone has XMLHttpRequest.
import { isOnline } from '../network.js';

const axios = require('axios/dist/node/axios.cjs');

const sendOverHttp = axios.getAdapter('http');

axios.defaults.proxy = false;
axios.defaults.adapter = async (config) => {
  if (!isOnline()) throw new axios.AxiosError('Network Error', 'ERR_NETWORK', config, {});
  return sendOverHttp(config);
};

module.exports = axios;
