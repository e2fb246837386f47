<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>$title · Dustline</title>
    <meta name="description" content="$details" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Dustline" />
    <meta property="og:title" content="$title" />
    <meta property="og:description" content="$details" />
    <meta name="twitter:card" content="summary_large_image" />
    $open_graph_html
    <style>
      :root {
        --page: #f8fafb;
        --card: #fff;
        --border: #e5e8ed;
        --text: #111827;
        --secondary: #566070;
        --accent: #047857;
        --tint: #ecfdf5;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --page: #0f1729;
          --card: #162032;
          --border: #253147;
          --text: #f1f5f9;
          --secondary: #9fb0c6;
          --accent: #34d399;
          --tint: #0c3329;
        }
      }
      body {
        max-width: 28rem;
        margin: 0 auto;
        padding: 16px 16px 32px;
        background: var(--page);
        color: var(--text);
        font: 1rem/1.4 system-ui, sans-serif;
        overflow-wrap: anywhere;
      }
      h1,
      p {
        margin: 0;
      }
      header {
        display: flex;
        align-items: center;
        gap: 12px;
        margin: 8px 0 20px;
        font-size: 1.375rem;
        font-weight: 800;
      }
      header svg {
        width: 40px;
        height: 40px;
        border-radius: 12px;
        background: #0a1a14;
      }
      main {
        overflow: hidden;
        border: 1px solid var(--border);
        border-radius: 16px;
        background: var(--card);
      }
      .cover {
        position: relative;
        background: #0a1a14;
      }
      .cover svg {
        display: block;
      }
      .cover img {
        position: absolute;
        inset: 0;
        width: 100%;
        height: 100%;
        object-fit: cover;
      }
      section {
        display: grid;
        gap: 8px;
        padding: 20px;
      }
      h1 {
        font-size: 1.625rem;
        font-weight: 800;
        line-height: 1.15;
      }
      .details {
        font-weight: 600;
      }
      .message,
      footer p {
        color: var(--secondary);
      }
      .badge {
        justify-self: start;
        padding: 4px 12px;
        border-radius: 999px;
        background: var(--border);
        font-size: 0.8125rem;
        font-weight: 700;
      }
      .badge:empty {
        display: none;
      }
      .upcoming {
        background: var(--tint);
        color: var(--accent);
      }
      .live {
        background: #dc2626;
        color: #fff;
      }
      .button {
        flex: 1;
        padding: 13px 16px;
        border: 1px solid var(--border);
        border-radius: 12px;
        background: var(--card);
        color: inherit;
        font-weight: 700;
        text-align: center;
        text-decoration: none;
      }
      .button:active {
        opacity: 0.8;
      }
      .primary {
        margin-top: 12px;
        border-color: #10b981;
        background: #10b981;
        color: #04241c;
      }
      footer {
        margin-top: 24px;
        text-align: center;
      }
      nav {
        display: flex;
        gap: 12px;
        margin-top: 12px;
      }
    </style>
  </head>
  <body>
    <header>
      <svg viewBox="0 0 1024 1024" aria-hidden="true">
        <g fill="none" stroke="#e9c892" stroke-width="58" stroke-linecap="round">
          <path d="M486 538 214 810" />
          <path d="M344 524 222 646M500 680 378 802" opacity=".6" />
        </g>
        <path d="M822 202 416 358l172 78 78 172z" fill="#10b981" stroke="#10b981" stroke-width="56" stroke-linejoin="round" />
      </svg>
      Dustline
    </header>
    <main>
      <div class="cover">
        <svg viewBox="0 0 320 180" aria-hidden="true">
          <path d="M0 112Q70 62 150 104T320 84V180H0Z" fill="#e9c892" opacity=".14" />
          <path d="M0 150Q100 104 190 136T320 128V180H0Z" fill="#e9c892" opacity=".2" />
          <path d="M36 156C110 150 84 96 150 100S226 92 262 50" fill="none" stroke="#e9c892" stroke-width="4" stroke-linecap="round" stroke-dasharray="0 10" />
          <path d="M282 28l-28 11 12 5 5 12z" fill="#10b981" stroke="#10b981" stroke-width="4" stroke-linejoin="round" />
        </svg>
        $cover_html
      </div>
      <section>
        <span class="badge $status">$status_label</span>
        <h1>$title</h1>
        <p class="details">$details</p>
        <p class="message">$message</p>
        <a class="button primary" href="$app_url">Open in Dustline</a>
      </section>
    </main>
    <footer>$store_links_html</footer>
  </body>
</html>
