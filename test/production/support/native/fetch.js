/** The native half of expo/fetch. Like its OkHttp client, it caches GET responses on disk. */
export function createFetchModule({ storage, server }) {
  class NativeResponse extends globalThis.expo.SharedObject {
    get status() {
      return this.reply.status;
    }
    get _rawHeaders() {
      return [['Content-Length', String(this.reply.body.length)]];
    }
    async startStreaming() {
      return new Uint8Array(this.reply.body);
    }
  }

  class NativeRequest {
    constructor(response) {
      this.response = response;
    }
    async start(url, { method, headers }) {
      this.response.reply = await server.handleRequest(url);
      if (method === 'GET' && new Headers(headers).get('Cache-Control') !== 'no-store') {
        storage.writeFile(`cache/http-cache/${encodeURIComponent(url)}`, this.response.reply.body);
      }
    }
    cancel() {}
  }

  return { NativeRequest, NativeResponse };
}
