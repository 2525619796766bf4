import Handlebars from 'handlebars';

// The colours and radii are those of the app's src/constant/tokens.json.
const STYLES = `
*{box-sizing:border-box;margin:0}
body{background:#F5F6F9;color:#15171F;font:16px/1.5 system-ui,sans-serif;overflow-wrap:anywhere}
header{position:relative;z-index:1;background:#2B3FD6;color:#FFF;font-size:24px;font-weight:800;letter-spacing:-.5px}
header::after{content:"";position:absolute;inset:100% 0 auto;height:12px;
  background:radial-gradient(circle at 50% -4px,#2B3FD6 15.5px,transparent 16px) center/30px 12px repeat-x}
header p,main,footer{max-width:520px;margin:auto;padding:14px 20px}
main{padding-top:32px}
article{overflow:hidden;border:1px solid #E7E8EE;border-radius:24px;background:#FFF}
img{display:block;width:100%;height:min(64vw,320px);background:#15171F;object-fit:cover}
section{display:grid;gap:12px;padding:20px}
h1{font-size:24px;line-height:1.2;letter-spacing:-.3px}
hgroup p{margin-top:4px}
hgroup p,footer,.tip{color:#565A6B;font-size:14px}
footer{display:grid;gap:8px;padding-bottom:32px}
a{color:#2B3FD6}
.text{white-space:pre-line}
.badge{margin-right:4px;padding:4px 8px;border-radius:6px;background:#E7E8EE;color:#565A6B;font-size:13px;font-weight:600}
.verified{background:#EEF0FE;color:#2B3FD6}
.open{background:#E1F6EC;color:#0B7F4F}
.button{padding:14px 16px;border-radius:14px;background:#EEF0FE;font-weight:700;text-align:center;text-decoration:none}
.primary{background:#2B3FD6;color:#FFF}
.button:active{opacity:.7}
.tip{text-align:center}
`;

const LAYOUT = `<!doctype html>
<html lang="{{language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta name="theme-color" content="#2B3FD6">
<title>{{title}} · Vitrina</title>
<meta property="og:site_name" content="Vitrina">
<meta property="og:type" content="website">
<meta property="og:title" content="{{title}}">
<meta property="og:description" content="{{description}}">
{{#if notice}}
<meta property="og:url" content="{{notice.shareUrl}}">
{{#if notice.photoUrl}}
<meta property="og:image" content="{{notice.photoUrl}}">
<meta name="twitter:card" content="summary_large_image">
{{/if}}
{{/if}}
<style>${STYLES}</style>
</head>
<body>
<header><p>vitrina</p></header>
<main><article>{{> @partial-block}}</article></main>
<footer>
<p>{{messages.tagline}}</p>
<p>{{messages.removal}} <a href="{{operator.url}}">{{operator.label}}</a></p>
</footer>
</body>
</html>`;

const NOTICE_PAGE = `{{#> layout}}
{{#if notice.photoUrl}}
<a href="{{notice.photoUrl}}"><img src="{{notice.photoUrl}}" alt="{{messages.photo}}"></a>
{{/if}}
<section>
<p>
{{#if notice.verified}}<span class="badge verified">{{messages.verified}}</span>{{/if}}
<span class="badge {{#if isOpen}}open{{/if}}">{{status}}</span>
</p>
<hgroup>
<h1>{{title}}</h1>
<p>{{#if notice.businessName}}{{notice.businessName}} · {{/if}}{{messages.spotted}} {{date}}</p>
</hgroup>
{{#if notice.body}}<p class="text">{{notice.body}}</p>{{/if}}
<a class="button primary" href="vitrina://n/{{notice.id}}">{{messages.openApp}}</a>
{{#each contacts}}
<a class="button" href="{{url}}">{{label}}</a>
{{/each}}
<p class="tip">{{messages.safetyTip}}</p>
</section>
{{/layout}}`;

const MISSING_PAGE = `{{#> layout}}
<section>
<h1>{{title}}</h1>
<p>{{description}}</p>
<a class="button primary" href="vitrina://">{{messages.openApp}}</a>
</section>
{{/layout}}`;

const handlebars = Handlebars.create();
handlebars.registerPartial('layout', LAYOUT);

export const renderNoticePage = handlebars.compile(NOTICE_PAGE);
export const renderMissingPage = handlebars.compile(MISSING_PAGE);
