import axios from 'axios';
import { serverUrl } from './serverUrl.js';

export const http = axios.create({ baseURL: serverUrl });
