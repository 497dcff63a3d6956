/** A WebSocket class that connects to the `/live` endpoint of the fake `api`. */
export function createFakeSocketClass(api) {
  return class FakeSocket {
    constructor(url) {
      this.url = url;
      api.sockets.add(this);
      Promise.resolve().then(() => (api.isOffline ? this.close() : this.onopen?.()));
    }

    announceCursor = (cursor) => {
      Promise.resolve().then(() => {
        if (!api.isOffline) this.onmessage?.({ data: JSON.stringify({ cursor }) });
      });
    };

    send(text) {
      const user = api.usersByToken.get(JSON.parse(text).token);
      if (!user || user.isDeleted) {
        this.close();
        return;
      }
      this.diary = user.diary;
      this.diary.listeners.add(this.announceCursor);
      this.announceCursor(this.diary.cursor);
    }

    close() {
      api.sockets.delete(this);
      this.diary?.listeners.delete(this.announceCursor);
      this.onclose?.();
    }
  };
}
