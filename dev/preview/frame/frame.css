.frame {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 48px;
  align-items: center;
  justify-content: center;
  padding: 16px;
  overflow: auto;
  background: #c9d8d6;
}

.frame iframe {
  border: 8px solid #14292c;
  border-radius: 32px;
}

.frame .portrait {
  width: 390px;
  height: min(844px, 100vh - 48px);
}

.frame .landscape {
  width: 844px;
  height: 390px;
}

.frame section {
  width: 380px;
}

.frame header {
  display: flex;
  gap: 8px;
  align-items: center;
}

.frame h1 {
  flex: 1;
  margin: 0;
  font: 26px AnekLatin-Bold;
}

.frame button {
  padding: 0;
  border: 0;
  background: none;
  color: #075c5e;
  font: 16px AnekLatin-Medium;
  cursor: pointer;
}

.frame button:active {
  opacity: 0.5;
}

.frame header button {
  padding: 12px 20px;
  border-radius: 8px;
  background: #0a7476;
  color: #fff;
}

.logins ul {
  padding: 0 16px;
  border-radius: 12px;
  background: #fff;
}

.logins li {
  display: flex;
  justify-content: space-between;
  padding: 12px 0;
}

.logins li + li {
  border-top: 1px solid #dce6e5;
}

.logins h2 {
  margin: 0 0 4px;
  font: 17px AnekLatin-SemiBold;
}

.logins li > button {
  font: 26px AnekLatin-Bold;
  font-variant-numeric: tabular-nums;
}

.logins progress {
  width: 100%;
  accent-color: #075c5e;
}
