import { AppBar } from './AppBar.js';

const POSTS = [
  {
    handle: '@lucia_viaja',
    time: '09:12',
    color: '#f6c9a8',
    text: 'Hoy hemos subido a la montaña para ver el amanecer. #senderismo',
  },
  {
    handle: '@theo_cuisine',
    time: '08:47',
    color: '#c3e2c9',
    text: 'La boulangerie de ma rue fait le meilleur pain de la ville. 🥖',
  },
  {
    handle: '@sam_reads',
    time: '08:05',
    color: '#cdd6f7',
    text: 'I finished the book on the train and nearly missed my stop.',
  },
  {
    handle: '@mercado_sur',
    time: '07:30',
    color: '#f5dfa0',
    text: 'El mercado abre el domingo por la mañana. Trae tu propia bolsa.',
  },
  {
    handle: '@ines_photo',
    time: '07:02',
    color: '#efc6e0',
    text: "Quelqu'un connaît un bon endroit pour réparer un vélo ?",
  },
  {
    handle: '@pablo_corre',
    time: '06:40',
    color: '#bfe3ec',
    text: 'Mañana empieza mi nuevo trabajo y estoy un poco nervioso.',
  },
  {
    handle: '@theo_cuisine',
    time: '06:15',
    color: '#c3e2c9',
    text: 'Il pleut depuis ce matin, alors je prépare une soupe.',
  },
];

export function SocialFeedApp() {
  return (
    <div className="app feed">
      <AppBar>
        <h1>Publicaciones recientes</h1>
      </AppBar>
      <div className="app-scroll" tabIndex={0}>
        {POSTS.map(({ handle, time, color, text }) => (
          <article key={time} className="feed-post">
            <span className="app-avatar" style={{ background: color }} />
            <div>
              <header>
                <strong>{handle}</strong>
                <time>{time}</time>
              </header>
              <p>{text}</p>
            </div>
          </article>
        ))}
      </div>
    </div>
  );
}
