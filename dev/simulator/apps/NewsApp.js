import { AppBar } from './AppBar.js';

function ArticleLink({ children }) {
  return (
    <a href="#article" onClick={(event) => event.preventDefault()}>
      {children}
    </a>
  );
}

/** `data-webview` marks content whose sentences are split at links, as Android's WebView does. */
export function NewsApp() {
  return (
    <div className="app news">
      <AppBar>
        <span className="news-address">https://example.com/transports</span>
      </AppBar>
      <article className="app-scroll" lang="fr" data-webview tabIndex={0}>
        <h1>Le train de nuit revient entre Lyon et la mer</h1>
        <p className="news-date">Publié ce matin par la rédaction</p>
        <div className="news-picture" />
        <p>
          Après dix ans d’absence, le <ArticleLink>train de nuit</ArticleLink> circulera de nouveau
          cet été. Les voyageurs partiront le soir et arriveront au lever du soleil.
        </p>
        <p>
          Les billets seront en vente dès lundi sur le <ArticleLink>site de la région</ArticleLink>{' '}
          et dans les gares.
        </p>
        <h2>Des voitures entièrement rénovées</h2>
        <p>
          Chaque compartiment dispose de quatre lits et d’une grande fenêtre. Les vélos pourront
          voyager gratuitement.
        </p>
        <p>
          Les hôtels de la côte espèrent accueillir davantage de familles. Une deuxième ligne
          pourrait ouvrir l’année prochaine.
        </p>
      </article>
    </div>
  );
}
