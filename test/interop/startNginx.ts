import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { findFreePort } from '../support/findFreePort';
import { startServer, type ServerProcess } from './programs';

interface NginxOptions {
  /** Holds the certificates, and receives `access.log`. */
  directory: string;
  certificateName: 'trusted' | 'self-signed' | 'wrong-host';
  /** The host and port of the HTTP server behind nginx. */
  upstreamHost: string;
}

export async function startNginx(options: NginxOptions): Promise<ServerProcess> {
  const { directory, certificateName, upstreamHost } = options;
  const port = await findFreePort();
  const configuration = `
    daemon off;
    master_process off;
    pid nginx.pid;
    events {}
    http {
      client_body_temp_path .;
      proxy_temp_path .;
      fastcgi_temp_path .;
      uwsgi_temp_path .;
      scgi_temp_path .;
      log_format brief '$request_method $request_uri $status';
      access_log access.log brief;
      limit_req_zone $server_port zone=presses:32k rate=1r/s;
      limit_req_status 429;

      server {
        listen 127.0.0.1:${port} ssl;
        http2 on;
        ssl_certificate ${certificateName}.crt;
        ssl_certificate_key ${certificateName}.key;

        location / { proxy_pass http://${upstreamHost}; }
        location /redirect { return 302 /hook; }
        location /limited {
          limit_req zone=presses;
          proxy_pass http://${upstreamHost};
        }
        location /basic {
          auth_basic "Presses";
          auth_basic_user_file users.txt;
          proxy_pass http://${upstreamHost};
        }
      }
    }`;
  writeFileSync(path.join(directory, 'nginx.conf'), configuration);
  writeFileSync(path.join(directory, 'users.txt'), 'van:{PLAIN}example-password\n');
  return startServer('nginx', ['-p', directory, '-c', 'nginx.conf', '-e', 'stderr'], {
    directory,
    port,
  });
}
