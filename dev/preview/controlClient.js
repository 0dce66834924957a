/** Calls the control routes of the fake services in dev/services/, through the preview's proxy. */
import axios from 'axios';

const http = axios.create({ baseURL: '/fakes' });
const getBody = response => response.data;

export const controlClient = {
  createPurchase: order => http.post('/store/purchases', order).then(getBody),

  /** action is 'refund' or 'expire'. */
  endPurchase: ({ purchaseToken }, action) =>
    http.post(`/store/purchases/${encodeURIComponent(purchaseToken)}/${action}`, {}),

  createCredential: identity => http.post('/identity/credentials', identity).then(getBody),

  listMessages: () => http.get('/smtp/messages').then(getBody),
};
