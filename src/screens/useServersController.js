import { useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { parseServerUrl } from '../services/settings/serverUrl.js';
import { changeServers, testServerConnection } from '../store/settings/thunks.js';

const URL_KEYS = ['translateUrl', 'dictionaryUrl', 'packsUrl'];

/** The draft of the Servers form, its validation and its connection tests. */
export function useServersController() {
  const dispatch = useDispatch();
  const storedServers = useSelector((state) => state.settings.servers);
  const defaultServers = useSelector((state) => state.defaultServers);
  const [edits, setEdits] = useState({});
  const [errorCodes, setErrorCodes] = useState({});
  const [connectionTests, setConnectionTests] = useState({});

  const getDefaultUrl = (urlKey) => parseServerUrl(defaultServers[urlKey] ?? '').url;
  const getEffectiveUrl = (urlKey, address) =>
    parseServerUrl(address.trim() || getDefaultUrl(urlKey) || '').url;
  const isSameTranslateServer = (firstAddress, secondAddress) =>
    getEffectiveUrl('translateUrl', firstAddress) ===
    getEffectiveUrl('translateUrl', secondAddress);

  // The stored key belongs to the stored address and must never be sent to another one.
  const hasStoredAddress = isSameTranslateServer(
    edits.translateUrl ?? storedServers.translateUrl,
    storedServers.translateUrl,
  );
  const draft = { ...storedServers, ...(!hasStoredAddress && { apiKey: '' }), ...edits };

  function changeField(key, text) {
    const urlKey = key === 'apiKey' ? 'translateUrl' : key;
    setEdits({ ...edits, [key]: text });
    setErrorCodes({ ...errorCodes, [key]: null });
    setConnectionTests({ ...connectionTests, [urlKey]: null });
  }

  async function testServer(urlKey) {
    const url = getEffectiveUrl(urlKey, draft[urlKey]);
    if (!url) {
      setErrorCodes({
        ...errorCodes,
        [urlKey]: parseServerUrl(draft[urlKey]).errorCode ?? 'empty',
      });
      return;
    }
    const pendingTest = { isPending: true };
    setConnectionTests({ ...connectionTests, [urlKey]: pendingTest });
    const result = await dispatch(
      testServerConnection({ urlKey, url, apiKey: draft.apiKey.trim() }),
    );
    setConnectionTests((tests) =>
      tests[urlKey] === pendingTest ? { ...tests, [urlKey]: result } : tests,
    );
  }

  /** Returns whether every address was valid and the draft was stored. */
  function saveDraft() {
    const mapUrlKeys = (field) =>
      Object.fromEntries(URL_KEYS.map((key) => [key, parseServerUrl(draft[key])[field]]));
    const nextErrorCodes = mapUrlKeys('errorCode');
    setErrorCodes(nextErrorCodes);
    if (Object.values(nextErrorCodes).some(Boolean)) return false;
    dispatch(changeServers({ ...mapUrlKeys('url'), apiKey: draft.apiKey.trim() }));
    setEdits({});
    return true;
  }

  return {
    apiKey: draft.apiKey,
    hasChanges: !shallowEqual(draft, storedServers),
    changeApiKey: (text) => changeField('apiKey', text),
    saveDraft,
    getCardProps: (urlKey) => ({
      urlKey,
      address: draft[urlKey],
      defaultUrl: getDefaultUrl(urlKey),
      errorCode: errorCodes[urlKey],
      connectionTest: connectionTests[urlKey],
      onChangeAddress: (text) => changeField(urlKey, text),
      onTest: () => testServer(urlKey),
    }),
  };
}
