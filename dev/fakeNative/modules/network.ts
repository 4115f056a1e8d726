/** React Native's networking. It knows two hosts: our server, and an inbox for crash reports. */
import { constants, ignoring } from './replies';
import { BUILD_SETTINGS, type Reply, type Request } from '../launch';
import { emit } from '../runtime/callableModules';
import { holdClockFor } from '../runtime/clock';
import { askServer, isIos, launch } from '../runtime/host';

interface Body {
  string?: string;
}

const SENTRY = `https://${BUILD_SETTINGS.LISSOM_SENTRY_DSN.split(/[@/]/)[3]}/`;

export const sentToServer: Request[] = [];
export const crashReports: string[] = [];

function recordedReply({ method, url }: Request): Reply {
  const exchange = launch.exchanges.shift();
  if (exchange?.request.method !== method || exchange.request.url !== url) {
    throw new Error(`In Node, the next request was not ${method} ${url}`);
  }
  return exchange.reply;
}

async function replyTo(request: Request): Promise<Reply> {
  if (request.url.startsWith(SENTRY)) {
    crashReports.push(request.body ?? '');
    return { status: 200, headers: {}, body: '' };
  }
  if (!request.url.startsWith(`${BUILD_SETTINGS.LISSOM_API_URL}/`)) {
    throw new Error(`The app called ${request.url}`);
  }
  sentToServer.push(request);
  return (askServer ?? recordedReply)(request);
}

function send(id: number, request: Request): void {
  holdClockFor(async () => {
    const { status, headers, body } = await replyTo(request);
    emit('didReceiveNetworkResponse', [id, status, headers, request.url]);
    emit('didReceiveNetworkData', [id, body]);
    emit('didCompleteNetworkResponse', [id, null, false]);
  });
}

let lastId = 0;

function sendOnIos(
  { method, url, headers, data }: Request & { data: Body },
  tellId: (id: number) => void
): void {
  tellId(++lastId);
  send(lastId, { method, url, headers, body: data.string });
}

function sendOnAndroid(
  method: string,
  url: string,
  id: number,
  headers: [string, string][],
  data: Body
): void {
  send(id, { method, url, headers: Object.fromEntries(headers), body: data.string });
}

export const networkModules = {
  Networking: { sendRequest: isIos ? sendOnIos : sendOnAndroid },
  BlobModule: {
    ...constants({}),
    ...ignoring('addNetworkingHandler', 'createFromParts', 'release'),
  },
};
