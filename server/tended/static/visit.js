// The page works without this script. With it, a lost connection keeps the form on screen.

const REQUEST_TIMEOUT_MS = 15_000;

/** Throws unless the server answers with a page: a proxy's error is not one. */
async function fetchPage(url, options) {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const response = await fetch(url, { ...options, signal });
  const page = new DOMParser().parseFromString(await response.text(), "text/html");
  if (response.status >= 500 || !page.querySelector("main")) {
    throw new Error(`Request failed with status=${response.status}`);
  }
  return { response, page };
}

function showPage(page) {
  document.title = page.title;
  document.body.replaceWith(page.body);
}

async function submitForm(form) {
  const button = form.querySelector("button");
  const failure = form.querySelector("[data-submit-failure]");
  button.disabled = true;
  failure.hidden = true;
  try {
    const body = new URLSearchParams(new FormData(form));
    const { response, page } = await fetchPage(form.action, { method: "POST", body });
    // Replacing the form's history entry keeps Back from returning to a used entry id.
    if (response.redirected) history.replaceState(null, "", response.url);
    showPage(page);
    scrollTo(0, 0);
    document.querySelector("[aria-invalid], h1[autofocus]")?.focus();
  } catch {
    failure.hidden = false;
    failure.scrollIntoView({ block: "nearest" });
    button.disabled = false;
  }
}

/** A list left open for hours must not read as "nobody did it". Offline it keeps its timestamp. */
async function refreshOverview() {
  if (document.hidden || !document.querySelector("[data-refresh]")) return;
  const result = await fetchPage(location.pathname).catch(() => undefined);
  if (result) showPage(result.page);
}

function hasTypedText() {
  const fields = document.querySelectorAll("textarea, input[inputmode]");
  return [...fields].some((field) => field.value !== "");
}

document.addEventListener("submit", (event) => {
  event.preventDefault();
  void submitForm(event.target);
});

document.addEventListener("click", (event) => {
  const question = event.target.closest("[data-discard-question]")?.dataset.discardQuestion;
  if (question && hasTypedText() && !confirm(question)) event.preventDefault();
});

document.addEventListener("visibilitychange", refreshOverview);
