/** The app's teal and mint, for pages that load none of the app. */
export const STYLESHEET = `
:root { color-scheme: light dark; --sheet: #fff; --text: #1c2725; --primary: #0f766e;
  --on-primary: #fff; --tint: #c6e9e3; --border: #5f948d; --error: #a6192a }
@media (prefers-color-scheme: dark) { :root { --sheet: #0b1a17; --text: #f2f8f7; --primary: #3cc4b2;
  --on-primary: #04211d; --tint: #123a35; --border: #4f837c; --error: #ff8a8a } }
* { box-sizing: border-box }
body { margin: 0; background: var(--sheet); color: var(--text); overflow-wrap: anywhere;
  font: 1rem/1.6 Poppins, system-ui, sans-serif }
header, main, footer { padding: 1rem max(1.25rem, 50% - 20rem) }
header { background: #0a3f39; color: #fff; padding-bottom: 2.5rem }
header div { display: flex; align-items: center; justify-content: space-between }
header strong { font-size: 1.25rem; color: #c6e9e3 }
header a { color: #fff; padding: .6rem 1rem; border: 1px solid #c6e9e3; border-radius: 2rem;
  text-decoration: none }
main { margin-top: -1.5rem; border-radius: 1.5rem 1.5rem 0 0; background: var(--sheet) }
h1 { margin: 1.5rem 0 0; font-size: 1.9rem; line-height: 1.2 }
h2 { margin: 1.75rem 0 0; font-size: 1.1rem; color: var(--primary) }
p { margin: .5rem 0 }
a { color: var(--primary) }
nav { display: flex; flex-wrap: wrap; column-gap: 1.5rem; border-top: 1px solid var(--tint) }
nav a, form a { padding: .7rem 0 }
form { display: grid; gap: .6rem; margin-top: 1rem; padding: 1rem; border: 1px solid var(--tint);
  border-radius: 1rem }
label { font-weight: 600 }
input, button { width: 100%; min-height: 3.1rem; padding: 0 1rem; font: inherit }
input { border: 1px solid var(--border); border-radius: .75rem; background: none; color: inherit }
button { border: 0; border-radius: 2rem; background: var(--primary); color: var(--on-primary);
  font-weight: 700; cursor: pointer }
button.danger { background: var(--error) }
[role=alert] { margin: 0; color: var(--error) }
[role=status] { padding: 1rem; border-radius: 1rem; background: var(--tint); font-weight: 600 }
`;
