import { selectIsForeground } from '../device/deviceSlice.js';
import { observeStore } from '../observeStore.js';
import { refreshPermissions } from '../permissions/thunks.js';
import { bubbleReducer, updateBubble } from './bubbleSlice.js';
import { startBubbleController } from './startBubbleController.js';

export const bubbleFeature = {
  reducers: { bubble: bubbleReducer },
  async start({ services, store }) {
    const { bubbleModule } = services;
    if (!bubbleModule) return;

    async function refreshStatus() {
      await store.dispatch(refreshPermissions());
      const { isServiceConnected } = await bubbleModule.getStatus();
      store.dispatch(updateBubble({ isServiceConnected }));
    }

    // Events sent before this subscription are dropped, so the status is read after it.
    bubbleModule.addListener('onStatusChange', refreshStatus);
    observeStore(store, selectIsForeground, (isForeground) => isForeground && refreshStatus());
    await refreshStatus();
    startBubbleController({ services, store });
  },
};
