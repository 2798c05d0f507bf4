import { expect, vi } from 'vitest';
import { mkdtempSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { createServerTest } from '../support/server-test';
import { createPdf } from '../support/verification-fixtures';
import { createVerificationForm } from '../support/verification-form';
import { postShift } from '../support/feed-data';
const root = mkdtempSync('/tmp/safety-read/web'); writeFileSync(root + '/index.html', 'hi'); writeFileSync(root+'/.env','x');
const test = createServerTest({ webRoot: root });
test('every cut', async ({ world }) => {
  const enc = new Response(createVerificationForm('cleaner', [new File(['%PDF-1.4 a'], 'a.pdf'), new File(['%PDF-1.4 b'], 'b.pdf')]));
  const ct = enc.headers.get('content-type')!; const body = Buffer.from(await enc.arrayBuffer());
  let w; const odd = [];
  for (let n = 0; n <= body.length; n++) {
    if (n % 50 === 0) w = await world.addWorker({ roles: [] });
    const r = await fetch(world.url + '/verifications', { method: 'POST', headers: { authorization: 'Bearer ' + w.token, 'content-type': ct }, body: body.subarray(0, n), signal: AbortSignal.timeout(1500) }).catch(() => null);
    const j = await r?.json();
    if (r?.status !== 400) { odd.push([n, body.length, r?.status, j?.documents?.length, body.subarray(Math.max(0,n - 12), n).toString()]); await world.db.deleteFrom('verifications').execute(); }
  }
  console.log(JSON.stringify(odd)); expect(1).toBe(1);
});
test('raw', async ({ world }) => {
  const raw = (t) => new Promise((res) => { const s = connect(+new URL(world.url).port, '127.0.0.1'); let o=''; s.on('data', d => o += d); s.on('close', () => res(o)); s.on('error',()=>{}); s.setTimeout(1500,()=>s.destroy()); s.write(t); });
  const out=[];
  for (const [p,h] of [['/',''],['/.env',''],['/../edit.py',''],['/%2e%2e/edit.py',''],['/%00',''],['/app/%00',''],['//',''],['/'+'a'.repeat(5000),''],['/index.html','Range: bytes=99-\r\n'],['/index.html','If-Match: "x"\r\n'],['/index.html/x',''],['/me','X: '+'a'.repeat(20000)+'\r\n'],['/socket.io/?EIO=4&transport=polling',''],['/socket.io/?EIO=4&transport=websocket&sid=__proto__','Upgrade: websocket\r\nConnection: upgrade\r\n'],['/nope',''],['/shifts/%',''],['/me','Connection: upgrade\r\nUpgrade: h2c\r\n']]) {
    const o:any = await raw(`GET ${p} HTTP/1.1\r\nHost: x\r\n${h}Connection: close\r\n\r\n`);
    out.push(p.slice(0,50)+' '+h.slice(0,14).trim()+' => '+(p==='/'?o:o.split('\r\n')[0]+' '+/strict-tr/i.test(o)+' '+o.split('\r\n\r\n')[1]?.slice(0,90)));
  }
  console.log(out.join('\n'), world.logLines.filter(l=>!l.includes('"level":30')||l.includes('url')).join('').slice(0,1500)); expect(1).toBe(1);
});
test('geo', async ({ world }) => {
  const ops = await world.addOps(); const w = await world.addWorker(); const out=[]; let d=11;
  for (const [lat,lng] of [[0,0],[1e-200,0.3],[90,0],[-90,180],[5e-324,5e-324]]) {
    const s = await ops.post('/ops/sites', { name:'a', address:'b', areaLabel:'c', lat, lng });
    const sh = await postShift(ops, s.body.id, {date:'2027-01-'+(d+=2)});
    const st=[];
    for (const q of [`lat=${lat}&lng=${lng}`,'lat=5e-324&lng=5e-324','lat=0&lng=0.7496&radiusKm=50','lat=1e-200&lng=0.17986','lat=89.9&lng=5e-324']) st.push((await w.get('/shifts?'+q)).status,(await w.get('/shifts/summary?'+q)).status);
    st.push((await ops.get(`/ops/reach?siteId=${s.body.id}&roleId=cleaner`)).status);
    const b = await w.post(`/shifts/${sh.id}/book`); const c=await w.get(`/bookings/${b.body.id}/calendar.ics`); st.push(b.status,c.status);
    out.push(lat+','+lng+' '+st.join(' '));
  }
  console.log(out.join('\n')); expect(1).toBe(1);
});
