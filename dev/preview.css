@font-face {
  font-family: Onest-Regular;
  src: url('../assets/fonts/Onest-Regular.ttf');
}
@font-face {
  font-family: Onest-Medium;
  src: url('../assets/fonts/Onest-Medium.ttf');
}
@font-face {
  font-family: Onest-SemiBold;
  src: url('../assets/fonts/Onest-SemiBold.ttf');
}
@font-face {
  font-family: Onest-Bold;
  src: url('../assets/fonts/Onest-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone draws no focus ring. */
input,
textarea,
[tabindex='-1'] {
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

.preview {
  display: flex;
  flex: 1;
  gap: 48px;
  align-items: center;
  justify-content: center;
  background: #dce3ed;
  color: #10375c;
  font: 15px/21px Onest-Regular;
}

.preview iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #0f172a;
  border-radius: 32px;
}

.preview aside {
  display: grid;
  gap: 12px;
  width: 300px;
}

.preview :is(h1, p) {
  margin: 0;
}

.preview h1 {
  font: 24px/30px Onest-Bold;
}

.preview button {
  padding: 12px 16px;
  border: 0;
  border-radius: 14px;
  background: #fff;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

.preview strong {
  display: block;
  font: 15px/21px Onest-SemiBold;
}
