import { MessengerApp } from './MessengerApp.js';
import { NewsApp } from './NewsApp.js';
import { SignInApp } from './SignInApp.js';
import { SocialFeedApp } from './SocialFeedApp.js';
import './apps.css';

export const textAppsExtension = {
  apps: [
    { id: 'messenger', label: 'Messenger', Component: MessengerApp },
    { id: 'socialFeed', label: 'Social feed', Component: SocialFeedApp },
    { id: 'news', label: 'News', Component: NewsApp },
    { id: 'signIn', label: 'Sign-in form', Component: SignInApp },
  ],
};
