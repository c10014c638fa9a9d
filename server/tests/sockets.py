"""A synchronous Socket.IO client on the test client's in-process WebSocket."""

import json
import re
from contextlib import ExitStack

PING, PONG = "2", "3"
CONNECT, DISCONNECT, EVENT, ACK, CONNECT_ERROR = "40", "41", "42", "43", "44"
PACKET = re.compile(r"(?P<type>4\d)(?:/\w*,)?\d*(?P<data>.*)")


class SocketClient:
    """`refusal` is the message of a refused handshake, or None."""

    def __init__(self, client, auth, namespace="/"):
        self._namespace = namespace
        self._events = []
        self._exit_stack = ExitStack()
        self._websocket = self._exit_stack.enter_context(
            client.websocket_connect(
                "/socket.io/?EIO=4&transport=websocket", headers={"Upgrade": "websocket"}
            )
        )
        self._exit_stack.callback(self._close_connection)
        self._websocket.receive_text()  # The Engine.IO open packet.
        self._websocket.send_text(f"{CONNECT}{namespace},{json.dumps(auth)}")
        self.refusal = self._receive_until(CONNECT, CONNECT_ERROR).get("message")

    def emit_event(self, name, *arguments, ack_id=""):
        data = json.dumps([name, *arguments])
        self._websocket.send_text(f"{EVENT}{self._namespace},{ack_id}{data}")

    def call_event(self, name, *arguments):
        self.emit_event(name, *arguments, ack_id=1)
        return self._receive_until(ACK)[0]

    def read_events(self):
        """Return the `(name, payload)` pairs that were sent since the previous call."""
        # The server refuses an unknown namespace after every packet that it queued earlier.
        self._websocket.send_text(f"{CONNECT}/unknown,")
        self._receive_until(CONNECT_ERROR)
        events, self._events = self._events, []
        return events

    def read_payloads(self, event_name):
        return [payload for name, payload in self.read_events() if name == event_name]

    def close(self):
        self._exit_stack.close()

    def _close_connection(self):
        """Wait for the server's cleanup, which leaving the test client's context would cancel."""
        self._websocket.close()
        while self._websocket.receive()["type"] != "websocket.close":
            pass

    def _receive_until(self, *packet_types):
        while True:
            text = self._websocket.receive_text()
            if text == PING:
                self._websocket.send_text(PONG)
                continue
            packet = PACKET.fullmatch(text)
            data = json.loads(packet["data"] or "null")
            if packet["type"] in packet_types:
                return data
            is_disconnect = packet["type"] == DISCONNECT
            self._events.append(("disconnect", None) if is_disconnect else tuple(data))
