.app {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  padding-bottom: var(--keyboard-height, 0);
  font-size: 16px;
}
.app-bar {
  display: flex;
  flex: none;
  align-items: center;
  gap: 8px;
  height: 60px;
  padding: 0 16px 0 4px;
}
.app-bar h1 {
  flex: 1;
  margin: 0;
  font-size: 18px;
}
.app-icon-button {
  flex: none;
  width: 48px;
  height: 48px;
  border: 0;
  background: none;
  color: inherit;
  cursor: pointer;
}
.app-avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 38px;
  height: 38px;
  border-radius: 50%;
  background: #f3c9a4;
  font-weight: 700;
}
.app-scroll {
  flex: 1;
  overflow-y: auto;
  padding: 16px;
  outline: none;
}
.app input {
  box-sizing: border-box;
  width: 100%;
  height: 48px;
  padding: 0 16px;
  font: inherit;
}

.messenger .app-scroll,
.messenger-composer {
  background: #e8ebf5;
}
.messenger-message {
  width: fit-content;
  max-width: 78%;
  margin: 0 0 12px;
  padding: 10px 14px;
  border-radius: 18px;
  background: #fff;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.messenger-message span {
  display: block;
}
.messenger-message[data-outgoing] {
  margin-left: auto;
  background: #3b5bdb;
  color: #fff;
}
.messenger-composer {
  display: flex;
  padding: 8px 4px 10px 10px;
  color: #3b5bdb;
}
.messenger-composer textarea {
  flex: 1;
  min-width: 0;
  max-height: 66px;
  padding: 13px 16px;
  font: inherit;
  line-height: 22px;
  resize: none;
  field-sizing: content;
  border: 0;
  border-radius: 24px;
  outline-color: #3b5bdb;
}

.feed {
  background: #15181f;
  color: #e9ecf2;
}
.feed .app-scroll {
  padding: 0;
}
.feed-post {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 12px;
  padding: 16px;
  border-top: 1px solid #2c313c;
}
.feed-post header {
  display: flex;
  justify-content: space-between;
  font-size: 14px;
}
.feed-post time {
  color: #a3abba;
}
.feed-post p {
  margin: 6px 0 8px;
}

.news {
  background: #fffdf8;
}
.news-address {
  flex: 1;
  overflow: hidden;
  padding: 8px 14px;
  border-radius: 20px;
  background: #efece4;
  font-size: 14px;
}
.news article {
  font-family: 'Noto Serif', Georgia, serif;
  line-height: 1.55;
}
.news h1 {
  margin: 0;
  font-size: 26px;
  line-height: 1.25;
}
.news h2 {
  font-size: 19px;
}
.news a {
  color: #9a2f18;
}
.news-date {
  color: #5f5a50;
  font-size: 13px;
}
.news-picture {
  height: 130px;
  background:
    radial-gradient(circle at 70% 48%, #ffe2a3 20px, transparent 21px),
    linear-gradient(#29335c, #e58f65 68%, #1f4e6b 68%);
}

.sign-in {
  background: #f6f2fb;
}
.sign-in h2 {
  margin: 12px 0 0;
  font-size: 22px;
}
.sign-in label {
  display: block;
  margin: 16px 0 6px;
  font-size: 14px;
  font-weight: 600;
}
.sign-in input {
  border: 1px solid #7d738c;
  border-radius: 8px;
}
.sign-in button[type='submit'] {
  width: 100%;
  height: 48px;
  margin-top: 24px;
  border: 0;
  border-radius: 8px;
  background: #5f3dc4;
  color: #fff;
  font: inherit;
  font-weight: 600;
}

/* In landscape the keyboard leaves room only for the message field. */
@media (max-height: 479.98px) {
  body:has(.keyboard) .messenger > :not(.messenger-composer) {
    height: 0;
    padding-block: 0;
    overflow: hidden;
  }
}
