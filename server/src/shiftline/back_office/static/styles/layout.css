.shell {
  display: grid;
  grid-template-columns: 240px minmax(0, 1fr);
  min-height: 100vh;
}
.skip-link {
  position: absolute;
  z-index: 10;
  top: -60px;
  left: 12px;
}
.skip-link:focus {
  top: 12px;
}

.sidebar {
  background: #020617 var(--navy-gradient);
  color: #cbd5e1;
  border-right: 1px solid light-dark(transparent, #1e293b);
}
.sidebar-content {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 12px;
  height: 100vh;
  padding: 20px 12px 12px;
  overflow-y: auto;
  scrollbar-color: #475569 transparent;
  scrollbar-width: thin;
}
.sidebar a:hover {
  text-decoration: none;
}
.sidebar :focus-visible {
  outline-color: #93c5fd;
}
.sidebar nav {
  flex: 1;
  margin-top: 4px;
}
.sidebar h2 {
  margin: 14px 12px 4px;
  color: #94a3b8;
  font-size: 12px;
  font-weight: 500;
  letter-spacing: 0;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 0 8px;
  color: #cbd5e1;
  font-size: 12px;
  line-height: 1.3;
}
.brand strong {
  display: block;
  color: #fff;
  font-size: 16px;
  font-weight: 800;
  letter-spacing: -0.02em;
}
.brand-mark {
  display: grid;
  place-items: center;
  flex: none;
  width: 36px;
  height: 36px;
  border-radius: 11px;
  background: var(--blue-gradient);
  color: #fff;
}
.brand-mark .icon {
  width: 55%;
  height: 55%;
}

.navigation-link {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  padding: 5px 12px;
  border: 0;
  border-radius: var(--cell-radius);
  background: none;
  color: #cbd5e1;
  font-weight: 500;
}
.navigation-link:hover {
  background: rgb(255 255 255 / 7%);
  color: #fff;
}
.navigation-link[aria-current] {
  background: rgb(255 255 255 / 13%);
  color: #fff;
  font-weight: 600;
}
.navigation-link[aria-current] .icon {
  color: #93c5fd;
}
.menu-button {
  display: none;
}
.sidebar-footer {
  padding-top: 8px;
  border-top: 1px solid rgb(255 255 255 / 14%);
}

main {
  display: flex;
  flex-direction: column;
  gap: 20px;
  width: 100%;
  max-width: 1480px;
  padding: 28px 32px 32px;
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  justify-content: space-between;
  gap: 12px 24px;
}
.page-header p {
  margin-top: 2px;
  color: var(--text-secondary);
}
.back-link {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  margin-bottom: 4px;
  font-size: 13px;
  font-weight: 500;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 20px;
  min-width: 0;
}
.columns {
  display: grid;
  grid-template-columns: repeat(
    auto-fit,
    minmax(min(max(340px, 40%), 100%), 1fr)
  );
  gap: 20px;
}
.with-aside {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 340px;
  align-items: start;
  gap: 20px;
}
.narrow {
  max-width: 720px;
}
.push-right {
  margin-left: auto;
}

.entry {
  align-items: center;
  gap: 0;
  max-width: none;
  min-height: 100vh;
  padding: 0 16px 48px;
}
.entry-header {
  display: grid;
  justify-items: center;
  align-self: stretch;
  gap: 4px;
  margin: 0 -16px;
  padding: 11vh 16px 88px;
  border-radius: 0 0 24px 24px;
  background: #2563eb var(--blue-gradient);
  color: #fff;
}
.entry-header .brand-mark {
  width: 64px;
  height: 64px;
  margin-bottom: 8px;
  border-radius: 18px;
  background: rgb(255 255 255 / 18%);
}
.entry-header strong {
  color: #fff;
  font-size: 30px;
  font-weight: 800;
  line-height: 1.2;
  letter-spacing: -0.03em;
}
.entry .card {
  width: min(420px, 100%);
  margin: -56px 0 16px;
  box-shadow: var(--raised-shadow);
}
.entry .card-body {
  gap: 16px;
  padding: 28px;
}
.entry .button-primary {
  min-height: 44px;
}

@media (width < 1100px) {
  .with-aside {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (width < 800px) {
  .shell {
    grid-template: auto 1fr / minmax(0, 1fr);
  }
  .sidebar-content {
    position: relative;
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    height: auto;
    padding: 8px;
  }
  .menu-button {
    display: flex;
  }
  .menu-button ~ * {
    grid-column: 1 / -1;
  }
  .menu-button[aria-expanded='false'] ~ * {
    display: none;
  }
  .sidebar ul,
  .sidebar-footer {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(165px, 1fr));
  }
  .navigation-link {
    min-height: 44px;
  }
  main {
    padding: 20px 16px 40px;
  }
}

@media print {
  :root {
    color-scheme: light;
  }
  body {
    background: none;
  }
  .shell,
  main {
    display: block;
    padding: 0;
  }
  .sidebar,
  .page-header,
  .notice {
    display: none !important;
  }
}
