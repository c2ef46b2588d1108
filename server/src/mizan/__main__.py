from mizan.cli import app

app(prog_name="mizan")
