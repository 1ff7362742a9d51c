import { type Reply, xmlReply } from '../reply';

/** GeoServer reports a failure as XML with status 200, whatever format was asked for. */
export function exceptionReport(message: string): Reply {
  const text = message.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return xmlReply(`<?xml version="1.0" encoding="UTF-8"?>
<ows:ExceptionReport xmlns:ows="http://www.opengis.net/ows/1.1" version="2.0.0">
  <ows:Exception exceptionCode="NoApplicableCode">
    <ows:ExceptionText>${text}</ows:ExceptionText>
  </ows:Exception>
</ows:ExceptionReport>
`);
}

/** A request that the service refuses. */
export class WfsException extends Error {}
