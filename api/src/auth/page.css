@font-face {
  font-family: Plex;
  src: url(fonts/regular);
  font-display: swap;
}
@font-face {
  font-family: Plex;
  font-weight: 700;
  src: url(fonts/bold);
  font-display: swap;
}
@font-face {
  font-family: Figures;
  src: url(fonts/mono);
  font-display: swap;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: #0e0f10;
  color: #101112;
  font:
    16px/1.45 Plex,
    system-ui,
    sans-serif;
}
header,
main > div {
  width: 100%;
  max-width: 460px;
  margin: 0 auto;
  padding: 24px;
}
header {
  display: flex;
  gap: 12px;
  align-items: center;
  padding-block: 32px;
  color: #fff;
  font-weight: 700;
  letter-spacing: 3px;
}
main {
  flex: 1;
  border-radius: 16px 16px 0 0;
  background: #fff;
}
main img {
  display: block;
  max-width: 160px;
  max-height: 48px;
  margin-bottom: 16px;
}
h1 {
  margin: 4px 0 8px;
  font-size: 26px;
  letter-spacing: -0.5px;
}
p {
  color: #4f5459;
  overflow-wrap: anywhere;
}
.overline {
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 1.4px;
  text-transform: uppercase;
}
label {
  display: block;
  margin: 24px 0 4px;
  font-size: 14px;
  font-weight: 700;
}
input,
button {
  width: 100%;
  min-height: 52px;
  padding: 0 12px;
  border: 1px solid #85898e;
  border-radius: 8px;
  font: inherit;
}
#code {
  font:
    22px Figures,
    monospace;
  letter-spacing: 4px;
}
:focus-visible {
  outline: 2px solid #101112;
  outline-offset: 1px;
}
button {
  margin-top: 16px;
  border: 0;
  background: #101112;
  color: #fff;
  font-weight: 700;
  cursor: pointer;
}
a {
  display: block;
  margin-top: 8px;
  padding: 14px;
  color: #b4400a;
  font-weight: 700;
  text-align: center;
}
.problem {
  margin-top: 8px;
  color: #a3122a;
}
