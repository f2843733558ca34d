import { useEffect, useRef } from 'react';
import { useSessionValue } from '../useSimulator.js';
import { AppBar, AppIconButton } from './AppBar.js';

const INITIAL_MESSAGES = [
  { text: 'Salut ! Tu es bien arrivé à Lyon ? 😊' },
  { text: "Oui, je viens d'arriver à l'hôtel", isOutgoing: true },
  { text: 'Super. On se retrouve à 19:30 devant le restaurant, juste au bord de la rivière.' },
  { text: 'Voici le menu :\nhttps://example.com/carte' },
  { text: 'Dis-moi si tu as des allergies et je les préviendrai.' },
];

function submitOnEnter(event) {
  if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
  // The Tapglot keyboard handles the key first while it holds a draft.
  if (event.defaultPrevented) return;
  event.preventDefault();
  event.currentTarget.form.requestSubmit();
}

export function MessengerApp() {
  const [messages, setMessages] = useSessionValue('messengerMessages', INITIAL_MESSAGES);
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.scrollTo(0, listRef.current.scrollHeight);
  }, [messages]);

  function sendMessage(event) {
    event.preventDefault();
    const text = event.currentTarget.elements.message.value.trim();
    if (text) setMessages([...messages, { text, isOutgoing: true }]);
    event.currentTarget.reset();
  }

  return (
    <div className="app messenger">
      <AppBar>
        <span className="app-avatar">C</span>
        <h1>Camille</h1>
      </AppBar>
      <div ref={listRef} className="app-scroll" role="log" aria-label="Messages" tabIndex={0}>
        {messages.map(({ text, isOutgoing }, messageIndex) => (
          <p key={messageIndex} className="messenger-message" data-outgoing={isOutgoing}>
            <span dir="auto">{text}</span>
          </p>
        ))}
      </div>
      <form className="messenger-composer" onSubmit={sendMessage}>
        <textarea
          rows={1}
          onKeyDown={submitOnEnter}
          name="message"
          aria-label="Message"
          placeholder="Message"
          enterKeyHint="send"
          autoComplete="off"
          dir="auto"
        />
        <AppIconButton
          type="submit"
          icon="send"
          label="Send"
          onMouseDown={(event) => event.preventDefault()}
        />
      </form>
    </div>
  );
}
