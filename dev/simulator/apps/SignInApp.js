import { AppBar } from './AppBar.js';

export function SignInApp() {
  return (
    <div className="app sign-in" lang="fr">
      <AppBar>
        <h1>Bibliothèque municipale</h1>
      </AppBar>
      <form className="app-scroll" onSubmit={(event) => event.preventDefault()}>
        <h2>Connectez-vous à votre compte</h2>
        <p>Réservez des livres et prolongez vos emprunts.</p>
        <label htmlFor="sign-in-email">Adresse électronique</label>
        <input
          id="sign-in-email"
          type="email"
          defaultValue="camille@example.com"
          autoComplete="off"
        />
        <label htmlFor="sign-in-card">Numéro de carte</label>
        <input id="sign-in-card" inputMode="numeric" autoComplete="off" />
        <label htmlFor="sign-in-password">Mot de passe</label>
        <input
          id="sign-in-password"
          type="password"
          defaultValue="le chat dort au soleil"
          autoComplete="off"
        />
        <button type="submit">Se connecter</button>
        <p>Vous avez oublié votre mot de passe ?</p>
      </form>
    </div>
  );
}
