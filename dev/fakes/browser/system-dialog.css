.system-dialog {
  box-sizing: border-box;
  width: min(100vw, 480px);
  max-width: none;
  max-height: 92vh;
  margin: auto auto 0;
  padding: 16px;
  border: 0;
  border-radius: 16px 16px 0 0;
  background: #f2f2f7;
  color: #111;
  font:
    15px/1.4 Inter-Regular,
    system-ui,
    sans-serif;
}
.system-dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}
.system-dialog header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 12px;
}
.system-dialog h2 {
  margin: 0;
  font-size: 17px;
}
.system-dialog :is(button, input) {
  min-height: 48px;
  padding: 8px 12px;
  border: 0;
  border-radius: 10px;
  background: #fff;
  color: inherit;
  font: inherit;
}
.system-dialog :is(img, iframe, pre) {
  display: block;
  box-sizing: border-box;
  width: 100%;
  border: 0;
  border-radius: 8px;
  background: #fff;
}
.system-dialog iframe {
  height: 60vh;
}
.system-dialog pre {
  padding: 12px;
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.system-dialog label {
  display: grid;
  gap: 4px;
  margin: 12px 0;
}
.system-dialog .samples {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
}
.system-dialog .samples button {
  display: grid;
  align-content: start;
  gap: 4px;
  padding: 6px;
  font-size: 12px;
}
.system-dialog .samples img {
  height: 130px;
  object-fit: cover;
  object-position: top;
}
